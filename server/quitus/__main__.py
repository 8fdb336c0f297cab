from quitus.cli import cli

cli()
