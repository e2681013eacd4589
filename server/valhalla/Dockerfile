# The routing engine, from the same wheel that development and the tests run.
FROM python:3.13-slim
RUN pip install --no-cache-dir pyvalhalla==3.9.1
# The wheel's wrapper scripts do not forward SIGTERM, so its binaries come first on PATH.
ENV PATH=/usr/local/lib/python3.13/site-packages/valhalla/bin:$PATH
COPY build-tiles.sh valhalla.json /opt/valhalla/
WORKDIR /routing
EXPOSE 8002
CMD ["valhalla_service", "/opt/valhalla/valhalla.json"]
