import pypdfium2


def extract_page_texts(content):
    """Return the text of each page of the PDF `content`, with its whitespace collapsed."""
    pages = pypdfium2.PdfDocument(content)
    return [" ".join(page.get_textpage().get_text_range().split()) for page in pages]
