import sentry_sdk

from kitcall.core.settings import Settings


def start_crash_reports(settings: Settings) -> None:
    """Report errors to SENTRY_DSN, if set, without request bodies or local variables."""
    if settings.sentry_dsn:
        sentry_sdk.init(
            dsn=settings.sentry_dsn,
            data_collection={
                "user_info": False,
                "http_bodies": [],
                "url_query_params": {"mode": "off"},
                "database_query_data": False,
                "stack_frame_variables": False,
            },
        )
