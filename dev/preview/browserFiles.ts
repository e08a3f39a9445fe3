import type { FilePickerOptions } from '../../src/services/native/pickers';
import type { FakeServices } from '../standIns/app/FakeServices';
import type { FakeFile } from '../standIns/app/FakeTemporaryFiles';
import { convertImage, drawPaperPhoto } from './browserImages';
import { rasterizePdf } from './browserPdf';

async function openFileDialog({ mimeTypes, allowsMultiple }: FilePickerOptions): Promise<FakeFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: mimeTypes.join(), multiple: allowsMultiple });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      name: file.name,
      mimeType: file.type,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

function createObjectUrl({ name, bytes }: FakeFile): string {
  return URL.createObjectURL(
    new Blob([bytes.slice()], { type: name.endsWith('.pdf') ? 'application/pdf' : '' }),
  );
}

/** Makes the pickers open a file dialog, sharing download the file, and printing open it in a tab. */
export async function connectBrowserFiles(services: FakeServices): Promise<void> {
  const { camera, fileSharing, images, pickers, printer, temporaryFiles } = services;
  temporaryFiles.createUri = createObjectUrl;
  pickers.askForFiles = openFileDialog;
  images.convertImage = convertImage;
  fileSharing.onShare = (href, download) =>
    Object.assign(document.createElement('a'), { href, download }).click();

  const renderOnServer = printer.renderPdf;
  printer.renderPdf = (html) => (navigator.onLine ? renderOnServer(html) : rasterizePdf(html));
  printer.onPrint = (uri) => open(uri);

  let photoCount = 0;
  camera.createPhoto = () => drawPaperPhoto(++photoCount);
  camera.sceneUri = createObjectUrl({ name: 'scene.jpeg', bytes: await drawPaperPhoto(1) });
}
