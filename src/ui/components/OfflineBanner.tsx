import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useOffline } from '../app-context';
import { Banner } from './Banner';

export function OfflineBanner() {
  return useOffline() && <Banner icon={CloudOff} text="Offline — showing downloaded pieces" />;
}
