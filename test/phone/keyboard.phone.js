import { DeviceEventEmitter, View } from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FormScroll, useAboveKeyboard } from '@/components/Field/FormScroll';

const lyingAt = (top, height) => ({
  measureInWindow: report => report(0, top, 320, height),
});

/** Raises the keyboard, which leaves a form scrolled by 50 the room from 100 to 400. */
function scrollsFor(top, height) {
  const scroller = { current: null };
  let field;
  function Field() {
    field = useAboveKeyboard(true);
    return <View />;
  }
  render(
    <FormScroll ref={scroller} testID="form">
      <Field />
    </FormScroll>,
  );
  field.current = lyingAt(top, height);
  scroller.current.getNativeScrollRef = () => lyingAt(100, 300);
  fireEvent.scroll(screen.getByTestId('form'), {
    nativeEvent: { contentOffset: { y: 50 } },
  });
  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scroller.current.scrollTo.mock.calls.flat();
}

test('a field that the keyboard covers comes into view, with its hint', () => {
  expect(scrollsFor(500, 96)).toEqual([{ y: 278 }]);
});

test('a field in view stays where it is', () => {
  expect(scrollsFor(200, 96)).toEqual([]);
});

test('a field taller than the room keeps its top in view', () => {
  expect(scrollsFor(500, 350)).toEqual([{ y: 450 }]);
});
