import { fireEvent, waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../support/TestPhone';

const { readPdfPages } = requireInNode('./tests/support/documents');
const CASE_TITLE = '١٢٤٥ لسنة ٢٠٢٦ مدني كلي';
const LIBRARY = ['المزيد', 'الصيغ والنماذج'];
// Chromium starts twice for one PDF.
const PDF_WAIT = { timeout: 90_000, interval: 250 };
const server = setUpServer('mysql');

async function readSavedDocument(owner) {
  const document = await waitFor(async () => {
    const { documents } = (await owner.pullPage()).records;
    expect(documents).toHaveLength(1);
    return documents[0];
  }, PDF_WAIT);
  const { bytes } = await owner.sendRequest('GET', `/documents/${document.id}`);
  return { ...document, text: readPdfPages(bytes).join('\n') };
}

test('check 9: a power of attorney filled offline is saved to the documents with the name and ID', async () => {
  const owner = await server.createOwner();
  await owner.createRecord('clients', { name: 'هدى سمير', nationalId: '29302170102682' });
  const phone = await TestPhone.startAs(owner);
  phone.setConnected(false);

  await phone.tapControls('الموكلون', 'هدى سمير', 'خيارات', 'تعبئة صيغة', 'توكيل عام في القضايا', 'المعاينة');
  expect(await phone.findText(/^أقر أنا الموقع أدناه: هدى سمير.*٢٩٣٠٢١٧٠١٠٢٦٨٢/)).toBeOnTheScreen();
  await phone.tapControls('حفظ PDF');
  await waitFor(() => expect(phone.screen.getByLabelText('حفظ PDF')).toBeEnabled(), PDF_WAIT);
  await phone.tapControls('رجوع', 'رجوع');
  await phone.waitForRemoval('الصيغ والنماذج');
  expect(await phone.findText('توكيل عام في القضايا')).toBeOnTheScreen();

  phone.setConnected(true);
  const document = await readSavedDocument(owner);
  expect(document).toMatchObject({ pages: 1, sharedWithClient: false, containsFees: false });
  expect(document.text).toContain('هدى سمير');
  expect(document.text).toContain('٢٩٣٠٢١٧٠١٠٢٦٨٢');
});

test('the PDF of a form keeps the fee and note limits after its values have become text', async () => {
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  await owner.createRecord('fees', { caseId, agreed: 750 }, caseId);
  await owner.createRecord('templates', { title: 'خطاب', kind: 'other', body: 'نص', containsNotes: true });
  const phone = await TestPhone.startAs(owner);

  await phone.tapControls('القضايا', CASE_TITLE, 'خيارات', 'تعبئة صيغة', 'خطاب', 'المعاينة', 'تعديل النص');
  await phone.tapControls('إدراج بيان');
  await phone.typeText('بحث', 'المتفق');
  await phone.tapControls('الأتعاب المتفق عليها', 'تم');
  await phone.waitForRemoval('تم');
  await phone.tapControls('تعديل النص');
  await phone.typeText('النص', `${phone.screen.getByLabelText('النص').props.value} فقط`);
  await phone.tapControls('تم');
  await phone.waitForRemoval('تم');
  await phone.tapControls('حفظ PDF');

  expect(await readSavedDocument(owner)).toMatchObject({
    caseId,
    containsFees: true,
    containsNotes: true,
    text: expect.stringContaining('٧٥٠'),
  });
});

test('a member without canSeeFees is offered no form that uses fee data', async () => {
  const secretary = await server.addMember(await server.createOwner(), 'secretary', { canSeeFees: false });
  const phone = await TestPhone.startAs(secretary);

  await phone.tapControls(...LIBRARY);
  await phone.typeText('بحث', 'اتعاب');

  expect(await phone.findText('لا توجد نتائج')).toBeOnTheScreen();
});

test('a pull that arrives while a form is being edited keeps the typed text and the selections', async () => {
  const owner = await server.createOwner();
  const { clientId } = await owner.createCase();
  const { id } = await owner.createRecord('templates', {
    title: 'إقرار',
    kind: 'other',
    body: '{{اسم الموكل}} {{السبب}}',
  });
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(...LIBRARY, 'إقرار', 'القضية', CASE_TITLE);
  await phone.typeText('السبب', 'تسلم الأصول');

  await owner.deleteRecord('templates', id);
  await owner.patchRecord('clients', clientId, { name: 'أحمد منصور' });
  await phone.findText('أحمد منصور');

  expect(phone.screen.getByLabelText('السبب')).toHaveDisplayValue('تسلم الأصول');
  expect(phone.queryText(CASE_TITLE)).toBeOnTheScreen();
});

test("choosing another client clears the text that holds the first client's data", async () => {
  const owner = await server.createOwner();
  for (const name of ['هدى سمير', 'طارق حسن']) await owner.createRecord('clients', { name });
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(...LIBRARY, 'توكيل خاص', 'الموكل', 'هدى سمير', 'المعاينة', 'تعديل النص');
  await phone.typeText('النص', 'توكيل من هدى سمير');
  await phone.tapControls('تم');
  await phone.waitForRemoval('تم');

  await phone.tapControls('البيانات', 'الموكل', 'طارق حسن');
  await phone.answerDialog('تغيير ومسح');
  await phone.tapControls('المعاينة');

  await phone.findText(/^أقر أنا الموقع أدناه: طارق حسن/);
  expect(phone.queryText(/هدى سمير/)).toBeNull();
});

test('a built-in form is copied to the office with a placeholder inserted at the caret', async () => {
  const owner = await server.createOwner();
  const phone = await TestPhone.startAs(owner);
  await phone.tapControls(...LIBRARY, 'توكيل خاص', 'خيارات', 'نسخ إلى صيغ المكتب');

  await phone.typeText('نص الصيغة', 'أنا {{اسم');
  await phone.tapControls('حفظ');
  await phone.findText(/لم تكتمل أقواسه/);
  await phone.typeText('نص الصيغة', 'أنا  أقر');
  fireEvent(phone.screen.getByLabelText('نص الصيغة'), 'selectionChange', {
    nativeEvent: { selection: { start: 4, end: 4 } },
  });
  await phone.tapControls('إدراج بيان', 'اسم الموكل', 'حفظ');

  await waitFor(async () =>
    expect(await owner.listRecords('templates')).toMatchObject([
      { title: 'توكيل خاص', kind: 'power_of_attorney', body: 'أنا {{اسم الموكل}} أقر' },
    ]),
  );
});

test("the office's address is printed in the letterhead and in a notice", async () => {
  const phone = await TestPhone.startAs(await server.createOwner());
  await phone.tapControls(...LIBRARY, 'ترويسة المكتب');
  await phone.typeText('العنوان', 'شارع النصر');
  await phone.tapControls('حفظ');
  await phone.waitForRemoval('رقم الهاتف');

  await phone.tapControls('إنذار على يد محضر', 'طباعة');

  await waitFor(() => expect(phone.services.printer.printedFiles).toHaveLength(1), PDF_WAIT);
  const [page] = readPdfPages(phone.services.printer.printedFiles[0].bytes);
  expect(page.match(/شارع النصر/g)).toHaveLength(2);
});

describe("the office's own template", () => {
  let owner;
  let phone;

  beforeEach(async () => {
    owner = await server.createOwner();
    await owner.createRecord('templates', { title: 'خطاب', kind: 'other', body: 'تسلمت المستندات' });
    phone = await TestPhone.startAs(owner);
    await phone.tapControls(...LIBRARY, 'خطاب');
  });

  test('is shared as a PDF named after it', async () => {
    await phone.tapControls('إرسال PDF');

    const { sharedFiles } = phone.services.fileSharing;
    await waitFor(() => expect(sharedFiles).toHaveLength(1), PDF_WAIT);
    expect(sharedFiles[0].name).toBe('خطاب.pdf');
    expect(readPdfPages(sharedFiles[0].bytes)[0]).toContain('تسلمت المستندات');
  });

  test('is edited, and the open form shows the new text', async () => {
    await phone.tapControls('خيارات', 'تعديل الصيغة');
    await phone.typeText('نص الصيغة', 'تسلمت العقد');
    await phone.tapControls('حفظ');
    await phone.waitForRemoval('اسم الصيغة');
    await phone.tapControls('المعاينة');

    expect(await phone.findText('تسلمت العقد')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await owner.listRecords('templates')).toMatchObject([{ body: 'تسلمت العقد' }]),
    );
  });

  test('is deleted from the library and the server', async () => {
    await phone.tapControls('خيارات', 'حذف الصيغة');

    await phone.findText('توكيل خاص');
    expect(phone.queryText('خطاب')).toBeNull();
    await waitFor(async () => expect(await owner.listRecords('templates')).toHaveLength(0));
  });
});
