export default {
  signIn: 'Sign in',
  username: 'E-mail or username',
  password: 'Password',
};
