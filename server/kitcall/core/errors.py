from uuid import UUID


class ApiError(Exception):
    """An error that the API reports as `{code, message, field}`. Clients translate by `code`."""

    status_code = 400

    def __init__(self, code: str, message: str, *, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, entity_name: str, entity_id: UUID, *, field: str | None = None) -> None:
        super().__init__("not_found", f"{entity_name} {entity_id} does not exist", field=field)


class ConflictError(ApiError):
    status_code = 409


class GoneError(ApiError):
    status_code = 410


class TooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429
