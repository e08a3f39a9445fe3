import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createApp } from '../../App';
import { FakeDialogHost } from '../../dev/standIns/app/FakeDialogs';
import { FakeServices } from '../../dev/standIns/app/FakeServices';
import { writeSession } from '../../src/services/storage/storedSession';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 44, bottom: 16, left: 0, right: 0 },
};
const CONTROL_ROLES = ['button', 'tab', 'switch', 'checkbox', 'radio', 'link'];

let runningPhones = [];
let renderedTree = null;

afterEach(() => {
  runningPhones = [];
  renderedTree = null;
});

/** All phones of a test share one tree, because the testing library tracks one tree at a time. */
function renderPhones() {
  const element = (
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      {runningPhones.map(({ id, App, services }) => (
        <View key={id} testID={id}>
          <App />
          <FakeDialogHost dialogs={services.dialogs} />
        </View>
      ))}
    </SafeAreaProvider>
  );
  if (renderedTree === null) renderedTree = render(element);
  else renderedTree.rerender(element);
}

function findEnclosingControl(element) {
  if (element === null || (typeof element.type === 'string' && CONTROL_ROLES.includes(element.props.role)))
    return element;
  return findEnclosingControl(element.parent);
}

/** Registers a server for the test file, and returns an object that holds it while the tests run. */
export function setUpServer(databaseKind) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await requireInNode('./tests/support/testServer').startTestServer(databaseKind));
  });
  afterAll(() => server.close());
  return server;
}

/** The real app on stand-in hardware, operated by its Arabic texts and labels. */
export class TestPhone {
  readonly id = crypto.randomUUID();
  readonly services;
  App;

  constructor(server) {
    this.services = new FakeServices(
      server.url,
      requireInNode('./tests/support/nodeTransports').NODE_TRANSPORTS,
    );
    this.services.clock.setTime(server.clock.getTime());
  }

  /** Returns a phone on which `member` is signed in, showing Home. */
  static async startAs(member) {
    const phone = new TestPhone(member.server);
    await phone.startSignedIn(member);
    return phone;
  }

  /** The testing library's queries, limited to this phone. */
  get screen() {
    return within(screen.getByTestId(this.id));
  }

  async startSignedIn(member) {
    await writeSession(this.services.secureStore, member.session);
    this.startApp();
    await this.findText('الرئيسية');
  }

  /** Starts the app, or restarts it, from what the phone has stored. */
  startApp() {
    this.App = createApp(this.services);
    if (!runningPhones.includes(this)) runningPhones.push(this);
    renderPhones();
  }

  setConnected(isConnected) {
    this.services.deviceStatus.setConnected(isConnected);
  }

  async findText(text) {
    return (await this.screen.findAllByText(text)).at(-1);
  }

  queryText(text) {
    return this.screen.queryAllByText(text).at(-1) ?? null;
  }

  waitForRemoval(text) {
    return waitFor(() => expect(this.screen.queryAllByText(text).length).toBe(0));
  }

  /** Waits for the topmost enabled control whose text or accessibility label is `name`. */
  findControl(name) {
    return waitFor(
      () => {
        const matches = [...this.screen.queryAllByLabelText(name), ...this.screen.queryAllByText(name)];
        const control = matches.map(findEnclosingControl).findLast(Boolean);
        if (!control || control.props.accessibilityState?.disabled) {
          throw new Error(`No enabled control is named ${name}`);
        }
        return control;
      },
      {
        onTimeout: (error) =>
          new Error(`${error.message}. The screen shows: ${this.listTexts().join(' | ')}`),
      },
    );
  }

  listTexts() {
    return this.screen
      .queryAllByText(/./)
      .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
  }

  async tapControls(...names) {
    for (const name of names) fireEvent.press(await this.findControl(name));
  }

  async typeText(label, text) {
    fireEvent.changeText((await this.screen.findAllByLabelText(label)).at(-1), text);
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateOrTime(label, value) {
    await this.tapControls(label);
    fireEvent.changeText(await this.screen.findByTestId('dateTimePicker'), value);
  }

  async answerDialog(buttonLabel) {
    fireEvent.press(
      within(await this.screen.findByTestId('dialog')).getByRole('button', { name: buttonLabel }),
    );
  }

  async signInWithPassword(mobile, password) {
    await this.typeText('رقم الموبايل', mobile);
    await this.tapControls('الدخول بكلمة المرور');
    await this.typeText('كلمة المرور', password);
    await this.tapControls('دخول');
  }

  /** Ends on the new client's screen. */
  async addClient(name) {
    await this.tapControls('الموكلون', 'إضافة موكل');
    await this.typeText('الاسم', name);
    await this.tapControls('حفظ');
    await this.findText('لا قضايا لهذا الموكل بعد.');
  }
}
