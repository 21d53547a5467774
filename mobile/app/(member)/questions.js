import { QuestionsScreen } from '../../screens/QuestionsScreen.js';

export default QuestionsScreen;
