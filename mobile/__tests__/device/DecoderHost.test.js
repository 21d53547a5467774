import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DecoderHost } from '../../device/DecoderHost.js';
import { SILENCE_LIMIT_MS } from '../../device/decoderLink.js';
import { stillDecoder } from '../../device/stillDecoder.js';
import { textReader } from '../../device/textReader.js';

const PAGE_URI = 'file:///cache/decoder.html';
const STILL = { base64: 'AAAA' };
const UPC = { content: { text: '0042100005264', symbology: 'ean13', prefix: ']E0' } };
const TICKET = { content: { text: 'T1', symbology: 'qr', prefix: ']Q1' } };

const mockPostMessage = jest.fn();
jest.mock('../../decoder/dist/decoder.html', () => 'decoder.html');
jest.mock('../../decoder/dist/text.html', () => 'text.html');
jest.mock('expo-asset', () => ({
  useAssets: (name) => [[{ localUri: `file:///cache/${name}` }]],
}));
// Only the native side is replaced, so each platform's own WebView component runs.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: require('react-native').requireNativeComponent('RNCWebView'),
  Commands: { postMessage: (view, text) => mockPostMessage(JSON.parse(text)) },
}));

const webViews = () => screen.UNSAFE_queryAllByType('RNCWebView');
const lastRequest = () => mockPostMessage.mock.lastCall[0];
const failureOf = (request) => request.catch(({ message }) => message);

function pageSays(message, webView = webViews()[0]) {
  fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } });
}

function killPage() {
  const { onRenderProcessGone, onContentProcessDidTerminate } = webViews()[0].props;
  const onDeath =
    process.env.EXPO_OS === 'ios' ? onContentProcessDidTerminate : onRenderProcessGone;
  act(() => onDeath({ nativeEvent: {} }));
}

function openReadyPage() {
  render(<DecoderHost />);
  pageSays({ ready: true });
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPostMessage.mockClear();
});

test("the page's file loads in the WebView and is not handed to a browser", () => {
  render(<DecoderHost />);
  const { newSource, onShouldStartLoadWithRequest } = webViews()[0].props;

  onShouldStartLoadWithRequest({ nativeEvent: { url: PAGE_URI, lockIdentifier: 1 } });

  expect(newSource.uri).toBe(PAGE_URI);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('a request waits until the page is ready', () => {
  render(<DecoderHost />);
  failureOf(stillDecoder.readCodes(STILL));
  expect(mockPostMessage).not.toHaveBeenCalled();

  pageSays({ ready: true });

  expect(lastRequest()).toMatchObject({ job: 'readCodes', input: STILL });
});

test('the codes of all passes are spelled and joined', async () => {
  openReadyPage();
  const found = stillDecoder.readCodes(STILL);

  pageSays({ id: lastRequest().id, update: { codes: [UPC], progress: 0.5 } });
  pageSays({ id: lastRequest().id, result: { codes: [TICKET] } });

  expect((await found).codes).toMatchObject([{ value: '042100005264' }, { value: 'T1' }]);
});

test('answers that come out of order reach their own requests', async () => {
  openReadyPage();
  const requests = [stillDecoder.readCodes(STILL), stillDecoder.readCodes(STILL)];
  const [[first], [second]] = mockPostMessage.mock.calls;

  pageSays({ id: second.id, result: { codes: [TICKET] } });
  pageSays({ id: first.id, result: { codes: [] } });

  expect(await Promise.all(requests)).toMatchObject([{ codes: [] }, { codes: [{ value: 'T1' }] }]);
});

test("a request fails at once when the page's process dies", async () => {
  openReadyPage();
  const failure = failureOf(stillDecoder.readCodes(STILL));

  killPage();

  expect(await failure).toBe('The decoder stopped.');
});

test('a new WebView takes the place of a dead one and answers', async () => {
  openReadyPage();
  const [dead] = webViews();
  killPage();

  const read = stillDecoder.readCodes(STILL);
  pageSays({ ready: true });
  pageSays({ id: lastRequest().id, result: { codes: [TICKET] } });

  expect(webViews().includes(dead)).toBe(false);
  expect((await read).codes).toMatchObject([{ value: 'T1' }]);
});

test('a request fails when the page stays silent', async () => {
  openReadyPage();
  const failure = failureOf(stillDecoder.readCodes(STILL));

  act(() => jest.advanceTimersByTime(SILENCE_LIMIT_MS));

  expect(await failure).toBe('The decoder stopped.');
});

test('a request fails when its host is closed', async () => {
  openReadyPage();
  const failure = failureOf(stillDecoder.readCodes(STILL));

  screen.unmount();

  expect(await failure).toBe('The decoder was closed.');
});

test('two hosts share one page', () => {
  render(
    <>
      <DecoderHost />
      <DecoderHost />
    </>,
  );

  expect(webViews()).toHaveLength(1);
});

describe('the page for printed text', () => {
  const openPages = () => webViews().map(({ props }) => props.newSource.uri);

  test('is not loaded until it is asked for', () => {
    render(<DecoderHost />);

    expect(openPages()).toEqual([PAGE_URI]);
  });

  test('answers the text reader', async () => {
    render(<DecoderHost withText />);
    const [, textPage] = webViews();
    pageSays({ ready: true }, textPage);

    const read = textReader.readText(STILL);
    pageSays({ id: lastRequest().id, result: { text: 'SN-1' } }, textPage);

    expect(await read).toEqual({ text: 'SN-1' });
  });

  test('is closed once it is no longer asked for', () => {
    render(<DecoderHost withText />);

    screen.rerender(<DecoderHost />);

    expect(openPages()).toEqual([PAGE_URI]);
  });
});
