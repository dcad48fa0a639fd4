// Hermes may lack Intl.PluralRules, and i18next would then drop three of Arabic's six plural forms.
import 'intl-pluralrules';
