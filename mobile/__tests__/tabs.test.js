// Jest loads the whole app anew for each test file, so these suites share one.
import './suites/services.js';
import './suites/history.js';
import './suites/settings.js';
