.shell {
  --content-width: 1200px;
  min-height: 100vh;
  background: linear-gradient(
    var(--gradient-start) 250px,
    var(--gradient-middle) 380px,
    var(--background) 540px
  );

  > main {
    max-width: var(--content-width);
    margin: auto;
    padding: 0 var(--sizes-page-margin) 80px;
  }
}

.loading {
  padding-top: 118px;
}
