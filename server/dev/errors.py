class SetupError(Exception):
    """A development prerequisite is not met. The message is one line that names the fix."""
