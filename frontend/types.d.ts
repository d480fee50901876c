/// <reference types="expo/types" />

// The package's entry point would bring a dozen other symbologies, and renderers for the DOM.
declare module 'jsbarcode/bin/barcodes/CODE128' {
  export class CODE128 {
    constructor(text: string, options: object);
    /** A 1 for each dark stripe of the narrowest width, and a 0 for each light one. */
    encode(): { data: string };
  }
}
