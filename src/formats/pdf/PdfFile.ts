import { strToU8 } from 'fflate';
import { joinBytes } from '../joinBytes';

// The letters beyond ASCII tell mail programs that the file is binary.
const HEADER = '%PDF-1.7\n%ßßßß\n';

export const ref = (id: number) => `${id} 0 R`;

/** The container: numbered objects, and the table that finds them. */
export class PdfFile {
  private readonly parts: Uint8Array[] = [strToU8(HEADER)];
  private readonly offsets: number[] = [];
  private length = strToU8(HEADER).length;
  private text = '';

  /** An id to refer to now, for an object that is added later. */
  reserve(): number {
    return this.offsets.push(0);
  }

  /** Every string given to this class is ASCII. */
  add(entries: string, id = this.reserve()): number {
    this.offsets[id - 1] = this.length;
    this.write(`${id} 0 obj\n<<${entries}>>\nendobj\n`);
    return id;
  }

  addStream(entries: string, data: string | Uint8Array): number {
    const id = this.offsets.push(this.length);
    this.write(`${id} 0 obj\n<<${entries}/Length ${data.length}>>\nstream\n`);
    this.write(data);
    this.write('\nendstream\nendobj\n');
    return id;
  }

  finish(trailer: string): Uint8Array {
    const size = this.offsets.length + 1;
    const rows = this.offsets.map(
      offset => `${String(offset).padStart(10, '0')} 00000 n \n`,
    );
    this.write(
      `xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}` +
        `trailer\n<</Size ${size}${trailer}>>\nstartxref\n${this.length}\n%%EOF\n`,
    );
    return joinBytes([...this.parts, strToU8(this.text)]);
  }

  private write(data: string | Uint8Array) {
    this.length += data.length;
    if (typeof data === 'string') {
      this.text += data;
    } else {
      this.parts.push(strToU8(this.text), data);
      this.text = '';
    }
  }
}
