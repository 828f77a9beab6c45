import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesUnder } from './buildIfStale';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wasm|tflite)$/;
// The two levels above this take over ten times as long on the wasm files.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Writes the .br and .gz twins that the server sends in a file's place. */
export async function precompress(folder: string): Promise<void> {
  const files = filesUnder(folder).filter(file => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async file => {
      const content = await readFile(file);
      await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(content, BROTLI),
      );
      await writeFile(`${file}.gz`, await promisify(gzip)(content));
    }),
  );
}
