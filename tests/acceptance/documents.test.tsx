import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../support/TestPhone';

const { createPhoto, listPdfImages, readPdfPages } = requireInNode('./tests/support/documents');
const server = setUpServer('mysql');

test('check 6: three photos taken offline become one PDF with pages 1 to 3 under the case', async () => {
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  const phone = await TestPhone.startAs(owner);
  const photos = [301, 302, 303].map(createPhoto);
  phone.services.camera.createPhoto = async () => photos.shift();
  phone.setConnected(false);

  await phone.tapControls(
    'القضايا',
    '١٢٤٥ لسنة ٢٠٢٦ مدني كلي',
    'المستندات',
    'إضافة مستند',
    'التصوير بالكاميرا',
  );
  for (const countText of ['صفحة واحدة', 'صفحتان', '٣ صفحات']) {
    await phone.tapControls('تصوير الصفحة');
    await phone.findText(countText);
  }
  await phone.tapControls('تم', 'تقديم الصفحة ٣');
  await phone.tapControls('حفظ ٣ صفحات في ملف واحد');
  await phone.findText('هذا الحقل مطلوب.');
  await phone.typeText('اسم المستند', 'محضر الجلسة');
  await phone.tapControls('حفظ ٣ صفحات في ملف واحد');
  await phone.findText('لم يُرفع بعد');
  phone.setConnected(true);
  await phone.findText('يُفتح بدون اتصال');

  const documents = await owner.listRecords('documents', { caseId });
  expect(documents).toMatchObject([{ title: 'محضر الجلسة', pages: 3, sharedWithClient: false }]);
  const { bytes } = await owner.getRecord('documents', documents[0].id);
  expect(readPdfPages(bytes).map((text) => text.replace(/\s/g, ''))).toEqual([
    'صفحة١من٣',
    'صفحة٢من٣',
    'صفحة٣من٣',
  ]);
  expect(listPdfImages(bytes)).toEqual([
    { page: 1, width: 301 },
    { page: 2, width: 303 },
    { page: 3, width: 302 },
  ]);
  await waitFor(() => expect(phone.services.temporaryFiles.filesByUri.size).toBe(0));
});
