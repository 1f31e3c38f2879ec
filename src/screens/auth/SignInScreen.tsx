import { Button } from 'react-native-paper';
import { useStores } from '@/hooks/useStores';

export function SignInScreen() {
  return <Button onPress={useStores().practice.start}>Try a practice race</Button>;
}
