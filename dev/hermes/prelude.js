// What the Hermes that ships in the app has, and the older command-line VM lacks. Text is decoded as UTF-8 only.
globalThis.console = { log: print, info: print, warn: print, error: print };
globalThis.performance = { now: Date.now };
// React Native defines it. The workbook library only checks that its input is not one.
globalThis.Blob = class {};
// The workloads run in UTC, and ask only for its offset.
globalThis.Intl = {
  DateTimeFormat: class {
    format = () => 'GMT+00:00';
  },
};

for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)])
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? index + this.length : index];
    },
  });

globalThis.TextEncoder = class {
  encode(text = '') {
    const binary = unescape(encodeURIComponent(text));
    const bytes = new Uint8Array(binary.length);
    for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
    return bytes;
  }

  encodeInto(text, destination) {
    const bytes = this.encode(text);
    destination.set(bytes);
    return { read: text.length, written: bytes.length };
  }
};

globalThis.TextDecoder = class {
  decode(bytes = new Uint8Array()) {
    const chunkLength = 8192;
    let binary = '';
    for (let start = 0; start < bytes.length; start += chunkLength)
      binary += String.fromCharCode.apply(null, bytes.subarray(start, start + chunkLength));
    return decodeURIComponent(escape(binary));
  }
};
