// The package's main entry is CommonJS, for which Metro bundles a second copy of three.
export {
  Canvas,
  useFrame,
  useThree,
} from '@react-three/fiber/native/dist/react-three-fiber-native.esm.js';
