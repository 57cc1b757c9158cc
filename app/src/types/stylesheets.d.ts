// Metro bundles a stylesheet that the web build imports.
declare module '*.css';
