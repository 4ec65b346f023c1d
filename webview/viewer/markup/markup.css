.fields,
.marks {
  z-index: 3;
  display: none;
}

.editing .fields,
.editing .marks {
  display: block;
}

.editing .links,
.editing .text {
  display: none;
}

/* Opaque, to cover the saved value that is painted beneath. */
.field {
  position: absolute;
  margin: 0;
  padding: 0 2px;
  border: 0.5px solid #8fa3cf;
  border-radius: 0;
  background: #e6edff;
  color: black;
  font-family: Helvetica, Arial, sans-serif;
  resize: none;
  appearance: none;
  -webkit-user-select: text;
  user-select: text;
}

.placing .field {
  pointer-events: none;
}

.field:focus {
  outline: calc(2px / var(--scale)) solid var(--accent);
}

.field[type="radio"] {
  border-radius: 50%;
}

.field[type="radio"]:checked {
  background: radial-gradient(closest-side, black 55%, #e6edff 60%);
}

.field[type="checkbox"]:checked {
  background:
    #e6edff center / contain no-repeat
    url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 12'><path d='M2 6.5l3 3 5-7' fill='none' stroke='black' stroke-width='1.6'/></svg>");
}

/* --pixel is one CSS pixel on screen, so that handles keep their size at any zoom. */
.mark {
  --pixel: calc(1px / var(--scale));
  position: absolute;
  outline: none;
  touch-action: none;
}

.mark::before {
  content: "";
  position: absolute;
  inset: calc(-6 * var(--pixel));
}

.mark.selected::before {
  box-shadow: 0 0 0 calc(1.5 * var(--pixel)) var(--accent);
}

.mark-body {
  position: relative;
  height: 100%;
  outline: none;
}

.mark-text .mark-body {
  min-width: 1em;
  min-height: 1.2em;
  font-family: Helvetica, Arial, sans-serif;
  white-space: pre;
}

.mark-body[contenteditable="plaintext-only"] {
  -webkit-user-select: text;
  user-select: text;
}

.mark-body svg {
  display: block;
  width: 100%;
  height: 100%;
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  pointer-events: none;
}

.mark-highlight {
  touch-action: pan-x pan-y;
  pointer-events: none;
}

.mark-highlight .mark-body > div {
  position: absolute;
  background: currentcolor;
  opacity: 0.45;
  pointer-events: auto;
}

/* A 44-pixel target around a smaller disc. */
.handle {
  position: absolute;
  display: none;
  width: 44px;
  height: 44px;
  padding: 10px;
  border: 0;
  border-radius: 50%;
  background: var(--icon) center / 14px no-repeat content-box var(--accent);
  transform: scale(calc(1 / var(--scale)));
  pointer-events: auto;
}

.selected .handle {
  display: block;
}

.handle.remove {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 14 14'><path d='M3 3l8 8m0-8l-8 8' stroke='white' stroke-width='2'/></svg>");
  right: calc(100% - 22px + 16 * var(--pixel));
  bottom: calc(100% - 22px + 16 * var(--pixel));
}

.handle.resize {
  --icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 14 14'><path d='M2 7V2h5m5 5v5H7M2 2l10 10' fill='none' stroke='white' stroke-width='1.6'/></svg>");
  top: calc(100% - 22px + 16 * var(--pixel));
  left: calc(100% - 22px + 16 * var(--pixel));
}
