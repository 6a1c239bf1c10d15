import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import Column from './Column';
import { ContentWidthContext } from './ContentWidthContext';

/** A Column that is centred and limited to the Screen's content width. */
export default function Container({ style, ...props }) {
  const maxWidth = useContext(ContentWidthContext);
  return <Column style={[styles.container, { maxWidth }, style]} {...props} />;
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
});
