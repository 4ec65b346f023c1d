#!/usr/bin/env node
import '../dist/pdfrc.js';
