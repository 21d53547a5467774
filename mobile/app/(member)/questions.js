import { QuestionsScreen } from '../../screens/questions/QuestionsScreen.js';

export default QuestionsScreen;
