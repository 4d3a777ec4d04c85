/** Reads the link and the code of an invitation or reset mail. */
export const readPasswordMail = ({ text }) => ({
  link: /^http\S+$/m.exec(text)[0],
  code: /^\w{4}-\w{4}-\w{4}$/m.exec(text)[0],
});
