import { TextInput } from 'react-native';
import { App } from '@/App';
import { NotificationBanner } from './preview/NotificationBanner';
import { previewAdapters } from './preview/previewAdapters';
import './preview/preview.css';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A browser rejects play() when the next tone interrupts it, and expo-audio does not handle that.
addEventListener('unhandledrejection', (event) => {
  if (event.reason instanceof DOMException && event.reason.message.includes('play()')) {
    event.preventDefault();
  }
});

// Browser tests run one server per test, and name its port in the page's address.
const apiPort =
  new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;

export function PreviewApp() {
  return (
    <>
      <App apiUrl={`http://${location.hostname}:${apiPort}`} adapters={previewAdapters} />
      <NotificationBanner />
    </>
  );
}
