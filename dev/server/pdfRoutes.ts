import { Router, text } from 'express';
import { z } from 'zod';
import { renderPdf } from '../renderPdf';

/** Renders for the print stand-in, which cannot start Chromium from a browser or from Jest's sandbox. */
export function createPdfRouter(): Router {
  return Router().post('/dev/pdf', text({ type: 'text/html', limit: '100mb' }), async (request, response) => {
    response.type('pdf').send(await renderPdf(z.string().parse(request.body)));
  });
}
