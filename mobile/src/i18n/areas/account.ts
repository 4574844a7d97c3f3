const es = {
  account: {
    signIn: 'Ingresar',
    signUp: 'Crear cuenta',
    haveAccount: 'Ya tengo cuenta',
    newAccount: 'Soy nuevo',
    invitation: 'Con una cuenta podés puntuar, publicar y planificar salidas.',
    email: 'Correo electrónico',
    password: 'Contraseña',
    passwordHint: 'Al menos 8 caracteres.',
    displayName: 'Tu nombre',
    displayNameHint: 'Así te ven en reseñas y publicaciones. Tu correo no se muestra.',
    hasBusiness: 'Tengo un negocio en el Delta',
  },
  errors: {
    wrong_credentials: 'El correo o la contraseña no coinciden.',
    email_taken: 'Ese correo ya tiene una cuenta.',
    password_too_short: 'Usá al menos 8 caracteres.',
  },
};

const en: typeof es = {
  account: {
    signIn: 'Sign in',
    signUp: 'Create account',
    haveAccount: 'I have an account',
    newAccount: "I'm new",
    invitation: 'With an account you can rate, sell and plan outings.',
    email: 'E-mail address',
    password: 'Password',
    passwordHint: 'At least 8 characters.',
    displayName: 'Your name',
    displayNameHint: 'Shown on your reviews and listings. Your address never is.',
    hasBusiness: 'I run a business in the Delta',
  },
  errors: {
    wrong_credentials: 'The address or the password is wrong.',
    email_taken: 'That address already has an account.',
    password_too_short: 'Use at least 8 characters.',
  },
};

export const account = { es, en };
