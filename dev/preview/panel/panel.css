.preview-page {
  display: flex;
  justify-content: center;
  align-items: safe center;
  gap: 48px;
  box-sizing: border-box;
  min-height: 100%;
  padding: 16px;
  background: #e4e6ea;
  color: #17181b;
  font: 14px PretendardJP-Regular;

  iframe {
    flex: none;
    border: 6px solid #17181b;
    border-radius: 40px;
    background: white;
  }

  aside {
    width: 290px;
    max-height: 844px;
    overflow-y: auto;
  }

  h1 {
    font: 20px PretendardJP-Bold;
  }

  h2 {
    margin: 24px 0 6px;
    font: 14px PretendardJP-Bold;
  }

  label {
    display: flex;
    justify-content: space-between;
    align-items: center;
    min-height: 36px;
  }

  select,
  button,
  input[type='datetime-local'] {
    min-width: 140px;
    padding: 6px 8px;
    border: 1px solid #c3c7ce;
    border-radius: 8px;
    background: white;
    font: inherit;
  }

  .notification {
    display: grid;
    width: 100%;
    margin-bottom: 6px;
    text-align: start;
  }

  time {
    color: #5a606b;
    font-size: 12px;
  }
}
