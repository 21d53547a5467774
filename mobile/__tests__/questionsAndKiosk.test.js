// Jest loads the whole app anew for each test file, so these suites share one.
import './suites/questions.js';
import './suites/pictures.js';
import './suites/kiosk.js';
