import { rename, writeFile } from 'node:fs/promises';
import bwipjs from 'bwip-js';

/** A symbol as bwip-js names it, such as `{ bcid: 'ean13', text: '4006381333931' }`. */
export interface PrintedSymbol {
  bcid: string;
  text: string;
}

export interface VideoScene {
  /** Drawn one above the other. A scene without symbols shows an empty background. */
  symbols: PrintedSymbol[];
  seconds: number;
}

const WIDTH = 640;
const HEIGHT = 480;
const FRAMES_PER_SECOND = 2;
const BAR_HEIGHT = 110;
const MATRIX_MODULE_SIZE = 5;
const LUMA = { light: 235, dark: 16 };
const NEUTRAL_CHROMA = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

/** The rows of `symbol`, in which 1 is a dark module, and the size of a module in pixels. */
function encodeSymbol({ bcid, text }: PrintedSymbol) {
  const [encoding] = bwipjs.raw(bcid, text, {});
  if ('sbs' in encoding) {
    const modules = encoding.sbs.flatMap((width, index) => Array<number>(width).fill(1 - (index % 2)));
    return { rows: [modules], moduleWidth: 2, moduleHeight: BAR_HEIGHT };
  }
  const { pixs, pixx, pixy } = encoding;
  const rows = Array.from({ length: pixy }, (_, rowIndex) => pixs.slice(rowIndex * pixx, (rowIndex + 1) * pixx));
  return { rows, moduleWidth: MATRIX_MODULE_SIZE, moduleHeight: MATRIX_MODULE_SIZE };
}

function drawFrame(symbols: PrintedSymbol[]) {
  const luma = Buffer.alloc(WIDTH * HEIGHT, LUMA.light);
  symbols.map(encodeSymbol).forEach(({ rows, moduleWidth, moduleHeight }, symbolIndex) => {
    const [width, height] = [rows[0].length * moduleWidth, rows.length * moduleHeight];
    const left = Math.round((WIDTH - width) / 2);
    const top = Math.round(HEIGHT * (0.39 + 0.35 * symbolIndex) - height / 2);
    for (let y = 0; y < height; y += 1) {
      for (let x = 0; x < width; x += 1) {
        if (rows[Math.floor(y / moduleHeight)][Math.floor(x / moduleWidth)])
          luma[(top + y) * WIDTH + left + x] = LUMA.dark;
      }
    }
  });
  return Buffer.concat([Buffer.from('FRAME\n'), luma, NEUTRAL_CHROMA]);
}

/** Writes `scenes` to `filePath` as an uncompressed YUV4MPEG2 video. A reader of the previous file is not disturbed. */
export async function writeCameraVideo(filePath: string, scenes: VideoScene[]) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = scenes.flatMap(({ symbols, seconds }) =>
    Array<Buffer>(Math.round(seconds * FRAMES_PER_SECOND)).fill(drawFrame(symbols)),
  );
  await writeFile(`${filePath}.partial`, [header, ...frames]);
  await rename(`${filePath}.partial`, filePath);
}
