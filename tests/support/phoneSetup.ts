import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

// The app updates whenever the real server answers, which no act() scope can cover. Tests wait for the screen.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
