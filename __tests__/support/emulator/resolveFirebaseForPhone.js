const FIREBASE_CLIENT_PACKAGE = /^@?firebase\//;

// Resolves the Firebase client SDK as Metro does, so that tests use its REST build and not Node's
// gRPC build. The Admin SDK in the same test keeps Node's conditions.
module.exports = (request, options) => {
  const conditions = FIREBASE_CLIENT_PACKAGE.test(request)
    ? ['react-native', 'browser', 'require', 'default']
    : options.conditions;
  return options.defaultResolver(request, { ...options, conditions });
};
