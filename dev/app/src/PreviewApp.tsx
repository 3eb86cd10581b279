import { BackHandler, TextInput } from 'react-native';
import { App } from '@/App';
import { NotificationBanner } from './preview/NotificationBanner';
import { previewAdapters } from './preview/previewAdapters';
import './preview/preview.css';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web has under its old name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A browser has no back button to listen to, and react-native-web logs an error for the attempt.
BackHandler.addEventListener = () => ({ remove: () => undefined });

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
