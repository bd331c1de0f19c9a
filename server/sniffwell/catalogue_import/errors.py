class ImportFileError(Exception):
    """The file as a whole cannot be imported. Raised before anything is written."""


class RowError(Exception):
    """One row cannot be imported. The other rows are not affected."""

    def __init__(self, column: str | None, cause: str) -> None:
        super().__init__(cause)
        self.column = column
        self.cause = cause
