import { fromCairoTime, toCairoDate } from '@dosseh/domain';
import { waitFor } from '@testing-library/react-native';
import { setUpServer, TestPhone } from '../support/TestPhone';

const server = setUpServer('mysql');

test("an appeal deadline accepted offline is reminded of and reaches a colleague's phone", async () => {
  server.clock.setTime(fromCairoTime('2027-01-10', '12:00'));
  const owner = await server.createOwner();
  const { id: caseId } = await owner.createCase();
  await owner.createRecord('hearings', { caseId, dateTime: fromCairoTime('2027-01-10', '09:00') });
  const phone = await TestPhone.startAs(owner);
  const colleaguePhone = await TestPhone.startAs(await server.addMember(owner, 'secretary'));

  phone.setConnected(false);
  await phone.tapControls('القرار', 'حكم');
  expect(await phone.findText('آخر يوم: السبت ٢٠ فبراير ٢٠٢٧')).toBeOnTheScreen();
  expect(await phone.findText('المادة ٢٢٧ من قانون المرافعات')).toBeOnTheScreen();
  await phone.tapControls('حفظ القرار');

  await waitFor(() => {
    const notifications = phone.services.notifications.listScheduledNotifications();
    expect(notifications.map(({ fireAt }) => toCairoDate(fireAt)).sort()).toEqual([
      '2027-02-12',
      '2027-02-16',
      '2027-02-18',
    ]);
  });
  expect(colleaguePhone.queryText(/ميعاد استئناف/)).toBeNull();

  phone.setConnected(true);
  expect(await colleaguePhone.findText('ميعاد استئناف ينتهي بعد ٤١ يومًا')).toBeOnTheScreen();
});
