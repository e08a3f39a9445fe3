import { fromCairoTime } from '@dosseh/domain';
import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { measureRenders } from 'reassure';
import { ScreenList } from '../../src/components/ScreenList';
import { Touchable } from '../../src/components/Touchable';
import { AppStoresContext } from '../../src/hooks/useAppStores';
import { OfficeStoresContext } from '../../src/hooks/useOfficeStores';
import { useRecords } from '../../src/hooks/useRecords';
import { useScannedList } from '../../src/hooks/useRecordScan';
import { DayCell } from '../../src/screens/calendar/DayCell';
import { CaseCard } from '../../src/screens/cases/CaseCard';
import { ClientCard } from '../../src/screens/clients/ClientCard';
import { HearingCard } from '../../src/screens/hearings/HearingCard';
import { writeSession } from '../../src/services/storage/storedSession';
import { createAppStores } from '../../src/stores/appStores';
import { planResultEdits } from '../../src/stores/hearingEdits';
import { setUpServer, TestPhone } from '../support/TestPhone';

const TODAY = '2027-01-14';
const CLIENT_NAMES = ['هدى سمير', 'هدى كامل', 'سامي نبيل'];
const server = setUpServer('memory');

// Reassure expects the `gc` function that its own command would expose.
setFlagsFromString('--expose-gc');
globalThis.gc = runInNewContext('gc');

// An icon renders again when its font arrives.
beforeAll(() => Ionicons.loadFont());

let owner;
let files;

beforeEach(async () => {
  server.clock.setTime(fromCairoTime(TODAY, '08:00'));
  owner = await server.createOwner();
  files = [];
  for (const [index, name] of CLIENT_NAMES.entries()) {
    const client = await owner.createRecord('clients', { name });
    const courtCase = await owner.createCase({ clientId: client.id, caseNumber: String(index + 1) });
    const dateTime = fromCairoTime(TODAY, '09:00');
    const hearing = await owner.createRecord('hearings', { caseId: courtCase.id, dateTime });
    files.push({ client, courtCase, hearing });
  }
});

describe('one row on the real stores', () => {
  let stores;
  let officeStores;

  beforeEach(async () => {
    const { services } = new TestPhone(server);
    await writeSession(services.secureStore, owner.session);
    stores = createAppStores(services);
    await stores.sessionStore.getState().retainSession();
    ({ officeStores } = stores.sessionStore.getState().session);
    await officeStores.syncStore.getState().requestSync();
  });

  afterEach(() => stores.sessionStore.getState().releaseSession());

  function Providers({ children }) {
    return (
      <AppStoresContext value={stores}>
        <OfficeStoresContext value={officeStores}>
          <NavigationContainer>{children}</NavigationContainer>
        </OfficeStoresContext>
      </AppStoresContext>
    );
  }

  /** Returns the number of renders after the first. */
  async function countUpdates(element, scenario) {
    const options = { scenario, wrapper: Providers, runs: 1, warmupRuns: 0, writeFile: false };
    return (await measureRenders(element, options)).meanCount - 1;
  }

  function runSync() {
    return act(() => officeStores.syncStore.getState().requestSync());
  }

  async function saveFirstResult() {
    const { records, saveEdits } = officeStores.recordStore.getState();
    const result = { result: 'تأجيل للاطلاع', nextDate: fromCairoTime('2027-01-28', '09:00') };
    await act(() => saveEdits(planResultEdits(records, files[0].hearing, result, server.clock.getTime())));
    await runSync();
  }

  function renderDayCell(date) {
    const filter = { members: officeStores.recordStore.getState().office.members, uid: null };
    return <DayCell date={date} filter={filter} />;
  }

  function renderRows({ client, courtCase, hearing }) {
    return (
      <>
        <ClientCard client={client} />
        <CaseCard courtCase={courtCase} />
        <HearingCard hearing={hearing} />
        {renderDayCell(TODAY)}
      </>
    );
  }

  test('a saved result renders the day of the next hearing once', async () => {
    expect(await countUpdates(renderDayCell('2027-01-28'), saveFirstResult)).toBe(1);
  });

  test('a saved result renders no row of another case', async () => {
    expect(await countUpdates(renderRows(files[1]), saveFirstResult)).toBe(0);
  });

  test('an empty pull renders no row', async () => {
    expect(await countUpdates(renderRows(files[0]), runSync)).toBe(0);
  });

  test('an empty pull runs no selector', async () => {
    const selector = jest.fn(() => null);
    const Subscriber = () => useRecords(selector);

    await countUpdates(<Subscriber />, runSync);

    expect(selector).toHaveBeenCalledTimes(1);
  });

  test('a list shows a spinner in place of its empty state until its scan completes', async () => {
    let isScanning = true;
    function* scanItems() {
      while (isScanning) yield;
      return [];
    }
    const List = () => <ScreenList {...useScannedList(scanItems)} emptyState={<Text>لا نتائج</Text>} />;
    const insets = { top: 0, bottom: 0, left: 0, right: 0 };
    render(
      <SafeAreaInsetsContext value={insets}>
        <List />
      </SafeAreaInsetsContext>,
      { wrapper: Providers },
    );
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText('لا نتائج')).toBeNull();

    isScanning = false;

    await screen.findByText('لا نتائج');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('the lists of the running app', () => {
  /**
   * The returned function lists the props of each memoized `Row` that has rendered or mounted since this call.
   * Reassure counts the commits of a whole tree, whereas a render shows here as new props on the row's control.
   */
  function watchRows(phone, Row) {
    const listRows = () => phone.screen.UNSAFE_getAllByType(Row.type);
    const getControlProps = (row) => row.findAllByType(Touchable)[0].props;
    const initialProps = new Set(listRows().map(getControlProps));
    return () =>
      listRows()
        .filter((row) => !initialProps.has(getControlProps(row)))
        .map(({ props }) => props);
  }

  test('a result entered on Home renders only its own hearing', async () => {
    const phone = await TestPhone.startAs(owner);
    const listRenderedRows = watchRows(phone, HearingCard);

    await phone.tapControls(/^قرار جلسة ١ /, 'حجز للحكم', 'أسبوعان', 'حفظ وإضافة الجلسة القادمة');
    await waitFor(async () => expect(await owner.listRecords('hearings')).toHaveLength(4));

    expect(listRenderedRows().map(({ hearing }) => hearing.id)).toEqual([files[0].hearing.id]);
  });

  test.each([
    ['الموكلون', ClientCard],
    ['القضايا', CaseCard],
  ])('a letter typed in %s renders none of the rows that remain', async (tabName, Row) => {
    const phone = await TestPhone.startAs(owner);
    await phone.tapControls(tabName);
    const listRenderedRows = watchRows(phone, Row);

    await phone.typeText('بحث', 'هد');
    await waitFor(() => expect(phone.screen.UNSAFE_getAllByType(Row.type).length).toBe(2));

    expect(listRenderedRows()).toEqual([]);
  });

  test('selecting a day renders only the two days whose selection changes', async () => {
    const phone = await TestPhone.startAs(owner);
    await phone.tapControls('الأجندة');
    const listRenderedRows = watchRows(phone, DayCell);

    await phone.tapControls('٢٠');

    expect(listRenderedRows().map(({ date }) => date)).toEqual([TODAY, '2027-01-20']);
  });

  test('a hidden tab renders a change only when it is shown again', async () => {
    const phone = await TestPhone.startAs(owner);
    await phone.tapControls('القضايا', 'الرئيسية');
    const listRenderedRows = watchRows(phone, CaseCard);

    await owner.patchRecord('clients', files[2].client.id, { name: 'سامي عادل' });
    await phone.findText(/سامي عادل/);
    expect(listRenderedRows()).toEqual([]);

    await phone.tapControls('القضايا');
    expect(listRenderedRows().map(({ courtCase }) => courtCase.id)).toEqual([files[2].courtCase.id]);
  });
});
