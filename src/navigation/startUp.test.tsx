import { screen } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../../tests/support/TestPhone';
import { writeSession } from '../services/storage/storedSession';

const LOCKED_TITLE = 'دوسيه مقفل';
const server = setUpServer('memory');

test('no view mounts before the settings load, so that the splash screen stays', async () => {
  const phone = new TestPhone(server);
  const resumeReads = phone.services.fileStore.suspendReads('settings');
  phone.startApp();
  expect(screen.toJSON().children[0].children).toBeNull();
  resumeReads();
  await phone.findControl('الدخول بكلمة المرور');
});

test('after a start before the first unlock, the office opens on entering the foreground', async () => {
  const phone = new TestPhone(server);
  const { deviceStatus, fileStore, secureStore, screenLock } = phone.services;
  await writeSession(secureStore, (await server.createOwner()).session);
  screenLock.isUserRecognized = false;
  secureStore.isLocked = true;
  const readFile = jest.spyOn(fileStore, 'readFile').mockRejectedValue(new Error('The file is protected'));
  phone.startApp();
  await phone.findText('تعذّر فتح بيانات المكتب');

  secureStore.isLocked = false;
  readFile.mockRestore();
  deviceStatus.setForeground(true);
  await phone.findText('الرئيسية');
  expect(phone.queryText(LOCKED_TITLE)).toBeNull();
});

test('the app lock applies while the settings are unreadable', async () => {
  const phone = new TestPhone(server);
  const { fileStore, secureStore, screenLock } = phone.services;
  await writeSession(secureStore, (await server.createOwner()).session);
  screenLock.isUserRecognized = false;
  fileStore.writeFile('settings.json', new Uint8Array());
  phone.startApp();
  expect(await phone.findText(LOCKED_TITLE)).toBeOnTheScreen();
});
