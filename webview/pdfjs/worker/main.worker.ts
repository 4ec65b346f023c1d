import '../coded-errors';
import { expose } from 'comlink';
import { PdfService } from './pdf-service';

// On a port of its own, since PDF.js listens on the worker's.
self.addEventListener('message', ({ ports }) => expose(new PdfService(), ports[0]), { once: true });
