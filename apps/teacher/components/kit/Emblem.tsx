import { Image, StyleSheet } from 'react-native';

export function Emblem() {
  return <Image alt="" aria-hidden source={require('@/assets/images/splash.png')} style={styles.emblem} />;
}

const styles = StyleSheet.create({ emblem: { width: 80, height: 80, alignSelf: 'center' } });
