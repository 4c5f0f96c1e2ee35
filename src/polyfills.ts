// Hermes has neither crypto.getRandomValues nor Intl.PluralRules.
import 'intl-pluralrules';
import 'react-native-get-random-values';
