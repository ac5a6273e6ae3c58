// A browser makes room for its keyboard by itself.
export {
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardAvoidingView,
} from 'react-native';
