// The system can start the background tasks with no screen, so they are defined before the router.
import './src/data/services/alerts/background';
import './src/data/storage/preload';
import 'expo-router/entry';
