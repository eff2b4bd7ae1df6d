import django

# The seed modules import models, which need configured settings.
django.setup()
