module.exports = () => void globalThis.backend.kill();
