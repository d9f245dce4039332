import { useLocalSearchParams } from 'expo-router';

import { ListingDetail } from '@/components/listings/ListingDetail';

export default function ListingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();

  return <ListingDetail listingId={id} />;
}
