import { useNavigation } from '@react-navigation/native';
import { QueryFallback, type QueryState } from '@/components/feedback/QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** A pushed screen whose record has not loaded. */
export function LoadingScreen({ title, query }: { title: string; query: QueryState }) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
