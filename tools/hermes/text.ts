// UTF-8 and base64 for the bare VM. A phone has these built in, so they lean on the VM's own
// string functions wherever they can, to stay out of the benchmark's figures.

const CHUNK = 8192;
const NOT_ASCII = /[\u0080-\uffff]/;
const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

/** One character per byte. */
function toByteString(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK) {
    parts.push(Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + CHUNK)));
  }
  return parts.join('');
}

export function fromByteString(text: string): Uint8Array<ArrayBuffer> {
  const length = text.length;
  const bytes = new Uint8Array(length);
  for (let i = 0; i < length; i++) bytes[i] = text.charCodeAt(i);
  return bytes;
}

export class TextEncoder {
  encode(text = ''): Uint8Array {
    return fromByteString(NOT_ASCII.test(text) ? unescape(encodeURIComponent(text)) : text);
  }
}

/** UTF-8 only, like Expo's. */
export class TextDecoder {
  private readonly fatal: boolean;

  constructor(label = 'utf-8', options?: { fatal?: boolean }) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    this.fatal = options?.fatal ?? false;
  }

  decode(input: ArrayBuffer | ArrayBufferView = new ArrayBuffer(0)): string {
    const text = toByteString(
      ArrayBuffer.isView(input)
        ? new Uint8Array(input.buffer, input.byteOffset, input.byteLength)
        : new Uint8Array(input),
    );
    if (!NOT_ASCII.test(text)) return text;
    return text
      .replace(/[\x80-\xff][\x80-\xbf]{0,3}/g, (sequence) => this.decodeSequence(sequence))
      .replace(/^\ufeff/, '');
  }

  private decodeSequence(sequence: string): string {
    try {
      return decodeURIComponent(escape(sequence));
    } catch {
      if (this.fatal) throw new TypeError('The data is not valid UTF-8.');
      return '\ufffd';
    }
  }
}

export function atob(encoded: string): string {
  const digits = fromByteString(encoded.replace(/\s/g, '').replace(/={1,2}$/, ''));
  const values = new Int8Array(256).fill(-1);
  fromByteString(BASE64).forEach((digit, value) => (values[digit] = value));
  const bytes = new Uint8Array((digits.length * 3) >> 2);
  let bits = 0;
  for (let i = 0, out = 0, count = digits.length; i < count; i++) {
    const value = values[digits[i]];
    if (value < 0) throw new Error('The string is not valid base64.');
    bits = (bits << 6) | value;
    if (i & 3) bytes[out++] = bits >> (6 - 2 * (i & 3));
  }
  return toByteString(bytes);
}

export function btoa(text: string): string {
  const bytes = fromByteString(text);
  const alphabet = fromByteString(BASE64);
  const digits = new Uint8Array(Math.ceil(bytes.length / 3) * 4);
  for (let i = 0, out = 0, count = bytes.length; i < count; i += 3) {
    const bits = (bytes[i] << 16) | (bytes[i + 1] << 8) | bytes[i + 2];
    for (let shift = 18; shift >= 0; shift -= 6) digits[out++] = alphabet[(bits >> shift) & 63];
  }
  return toByteString(digits.fill('='.charCodeAt(0), Math.ceil((bytes.length * 4) / 3)));
}

/** The bytes of a model or project file that a Hermes entry imported. */
export function fileBytes(base64: string): Uint8Array<ArrayBuffer> {
  return fromByteString(atob(base64));
}
