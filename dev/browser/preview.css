@font-face {
    font-family: 'PlusJakartaSans-Regular';
    src: url('../../src/assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
    font-family: 'PlusJakartaSans-Medium';
    src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
    font-family: 'PlusJakartaSans-SemiBold';
    src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
    font-family: 'PlusJakartaSans-Bold';
    src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
    font-family: 'MaterialDesignIcons';
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
    color-scheme: light dark;
    text-rendering: geometricPrecision;
}
body {
    display: flex;
    justify-content: center;
    gap: 32px;
    height: 100dvh;
    margin: 0;
    background: light-dark(#dfe2e8, #000);
}
#phone {
    display: flex;
    width: min(100vw, 430px);
    overflow: hidden;
}

/* A phone draws no focus ring inside a field's own border. */
#phone :is(input, textarea, select) {
    outline: none;
}

aside {
    display: grid;
    align-content: center;
    gap: 8px;
    font: 15px 'PlusJakartaSans-Regular';
}
aside select,
.date-time-input {
    padding: 12px;
    font: 17px 'PlusJakartaSans-Regular';
}
.pdf-frame {
    flex: 1;
    border: 0;
}

@media (max-width: 760px) {
    aside {
        display: none;
    }
}
