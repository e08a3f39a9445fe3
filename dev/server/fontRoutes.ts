import { parseInput } from '@dosseh/domain';
import { Router } from 'express';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');
const fontNameSchema = z.enum(['Amiri-Regular', 'Amiri-Bold']);

/** Serves a print font in base64 to `FakePrintFonts`. */
export function createFontRouter(): Router {
  return Router().get('/dev/fonts/:name', async (request, response) => {
    const name = parseInput(fontNameSchema, request.params.name);
    response.type('text').send(await readFile(path.join(FONT_DIRECTORY, `${name}.ttf`), 'base64'));
  });
}
