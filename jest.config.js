module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests/native'],
  setupFiles: ['<rootDir>/tests/native/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};
