import type { Scene, SceneDriver } from '../scene';

/** Restarts the app with a cipher that never decrypts a file as large as the sample office's first segment. */
async function restartWithSlowLoad(driver: SceneDriver): Promise<void> {
  await driver.waitForText('جلسات اليوم');
  await driver.page.waitForTimeout(1000);
  await driver.page.addInitScript(`{
    const decrypt = crypto.subtle.decrypt.bind(crypto.subtle);
    crypto.subtle.decrypt = (...args) => (args[2].length > 15000 ? new Promise(() => {}) : decrypt(...args));
  }`);
  await driver.page.reload();
  await driver.waitForText('جارٍ فتح باقي بيانات المكتب');
}

/** Answers the next pull as a restored server would whose backup has no payments and no documents. */
async function simulateRestore(driver: SceneDriver): Promise<void> {
  await driver.waitForText('جلسات اليوم');
  await driver.page.evaluate(`standIns.deviceStatus.interceptRequest = async (config, sendRequest) => {
    if (config.url !== '/sync/pull') return sendRequest();
    standIns.deviceStatus.interceptRequest = undefined;
    config.params.cursor = '';
    const response = await sendRequest();
    const page = JSON.parse(response.data);
    const tables = page.tables.filter(({ resource }) => !['payments', 'documents'].includes(resource));
    return { ...response, data: { ...page, tables, reset: 'backup_restored' } };
  }; standIns.deviceStatus.setConnected(true)`);
  await driver.tapControls(/^استُعيد الخادم/);
}

export const SCENES: Scene[] = [
  { name: 'sync-loading', height: 1100, navigate: restartWithSlowLoad },
  { name: 'sync-restored', height: 1300, navigate: simulateRestore },
];
