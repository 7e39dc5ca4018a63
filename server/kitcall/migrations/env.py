from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

# Importing the routes and the jobs registers every table.
import kitcall.jobs.registry
import kitcall.routers  # noqa: F401
from kitcall.core.database import parse_database_url
from kitcall.core.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
