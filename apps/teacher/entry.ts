// The database opens while the router starts.
import './services/session/start';
import 'expo-router/entry';
