import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createContext, useContext, useState } from 'react';
import { AccessibilityInfo, Modal, PanResponder, Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { toast } from '../../hooks/prompts';
import '../../i18n';
import { Field } from './Field';
import { OverlayHost } from './Overlay';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

const show = ui => render(ui, { wrapper: OverlayHost });
const sheet = (title, onClose = () => {}) => (
  <Sheet key={title} title={title} onClose={onClose}>
    {null}
  </Sheet>
);
const modal = () => screen.UNSAFE_getByType(Modal);
const tell = event => act(() => modal().props[event]());

test('a sheet that replaces another in the same tick takes over its modal', () => {
  show(sheet('Options'));
  tell('onShow');
  const presented = modal().instance;
  screen.rerender(sheet('Forward'));
  expect(modal().instance).toBe(presented);
  expect(screen.getByRole('heading')).toHaveTextContent('Forward');
});

test('iOS presents the modal again only once it has dismissed it', () => {
  show(sheet('Options'));
  tell('onShow');
  screen.rerender(<></>);
  screen.rerender(sheet('Block Ben?'));
  // Android never tells of a dismissal.
  expect(modal().props.visible).toBe(Platform.OS === 'android');
  if (Platform.OS === 'ios') tell('onDismiss');
  expect(screen.getByRole('heading')).toHaveTextContent('Block Ben?');
});

test('a question stands over a sheet, and Back closes only the question', () => {
  const [closeForm, closeQuestion] = [jest.fn(), jest.fn()];
  show(<>{[sheet('Rename', closeForm), sheet('Discard?', closeQuestion)]}</>);
  expect(screen.getByRole('heading')).toHaveTextContent('Discard?');
  tell('onRequestClose');
  expect(closeQuestion).toHaveBeenCalledTimes(1);
  expect(closeForm).not.toHaveBeenCalled();
});

test('dragging a sheet down far enough calls its latest onClose', () => {
  const created = jest.spyOn(PanResponder, 'create');
  const [first, latest] = [jest.fn(), jest.fn()];
  show(sheet('Rename', first));
  screen.rerender(sheet('Rename', latest));
  const [[{ onPanResponderRelease }]] = created.mock.calls;
  act(() => onPanResponderRelease({}, { dy: 60 }));
  expect(latest).not.toHaveBeenCalled();
  act(() => onPanResponderRelease({}, { dy: 120 }));
  expect(latest).toHaveBeenCalledTimes(1);
  expect(first).not.toHaveBeenCalled();
});

test('a sheet sees the contexts of its opener, and its field keeps clear of the keyboard', () => {
  const Whose = createContext('nobody');
  const Owner = () => <Text>{useContext(Whose)}</Text>;
  function Rename() {
    const [name, setName] = useState('');
    return (
      <Sheet title="Rename" onClose={() => {}}>
        <Owner />
        <Field
          label="Name"
          value={name}
          onChangeText={text => setName(text.trim())}
        />
      </Sheet>
    );
  }
  show(
    <Whose value="Ben">
      <Rename />
    </Whose>,
  );
  expect(screen.getByText('Ben')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Benji ');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Benji');

  // An edge-to-edge dialog is not resized for Android's keyboard.
  const [avoiding] = screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .filter(view => view.props.behavior === 'padding');
  expect(avoiding.findAllByType(Field)).toHaveLength(1);
});

test('a toast shows once, above an open sheet, and iOS is told to say it', () => {
  show(
    <>
      <ToastHost />
      {sheet('Invite')}
    </>,
  );
  act(() => toast('Copied'));
  const everywhere = { includeHiddenElements: true };
  expect(screen.getAllByText('Copied', everywhere)).toHaveLength(1);
  expect(modal().findAllByProps({ role: 'status' })).not.toEqual([]);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Copied']] : [],
  );
  act(() => jest.advanceTimersByTime(3000));
  expect(screen.queryByText('Copied', everywhere)).toBeNull();
});
