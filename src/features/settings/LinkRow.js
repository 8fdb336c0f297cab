import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components';

export function LinkRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return <Row chevron onPress={() => navigation.navigate(routeName)} {...rowProps} />;
}
