import { html, type Html } from '@dosseh/domain';

export function buildFontFace(base64Font: string, weight: 'normal' | 'bold'): Html {
  const source = `data:font/ttf;base64,${base64Font}`;
  return html`<style>
    @font-face {
      font-family: Amiri;
      font-weight: ${weight};
      src: url(${source});
    }
  </style>`;
}

/** The content security policy lets the page load nothing but its inline fonts. */
export function buildHtmlDocument(head: Html, body: Html, isLandscape: boolean): string {
  return html`<!doctype html>
    <html lang="ar" dir="rtl">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; font-src data:"
        />
        <style>
          @page {
            size: A4 ${isLandscape ? 'landscape' : 'portrait'};
          }
          body {
            margin: 0;
            color: #000;
            font-family: Amiri, serif;
            -webkit-text-size-adjust: none;
          }
        </style>
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
